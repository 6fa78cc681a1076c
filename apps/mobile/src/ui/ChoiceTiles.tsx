import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space } from '../theme';
import { cardStyles } from './Card';
import { optionTestId, type ChoiceProps, type Option } from './choice';
import { Grid } from './Grid';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Tick } from './Tick';
import { Touchable } from './Touchable';

interface ChoiceTilesProps<Value> extends ChoiceProps<Value, Option<Value> & { caption?: string }> {
  columns?: number;
}

export function ChoiceTiles<Value extends string | number>({
  label,
  testID,
  options,
  value,
  onChange,
  columns = 3,
}: ChoiceTilesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} testID={testID}>
      <Grid columns={columns} gap="sm">
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              checked={chosen}
              label={option.label}
              testID={optionTestId(testID, option.value)}
              onPress={() => onChange(option.value)}
              style={[cardStyles.outlined, styles.tile, chosen && cardStyles.selected]}
              activeStyle={cardStyles.active}
            >
              {option.icon && (
                <IconTile icon={option.icon} scale="small" tint={chosen ? 'action' : 'neutral'} />
              )}
              <Text variant="label">{option.label}</Text>
              {option.caption !== undefined && <Text variant="small">{option.caption}</Text>}
              {chosen && (
                <View style={styles.tick}>
                  <Tick on />
                </View>
              )}
            </Touchable>
          );
        })}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: size.choiceTile,
    gap: space.tight,
    padding: space.md,
    borderRadius: radius.feature,
  },
  tick: { position: 'absolute', top: space.sm, right: space.sm },
});
