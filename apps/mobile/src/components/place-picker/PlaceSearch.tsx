import { placeRoutes, pointText, type FoundPlace, type Point } from '@freight-match/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { currentPosition } from '../../platform/location';
import { skipToken, useQuery } from '../../store';
import { space } from '../../theme';
import {
  Button,
  EmptyState,
  Grid,
  Loaded,
  Menu,
  MenuItem,
  Search,
  Stack,
  toast,
  useLayout,
} from '../../ui';
import { useSearchText } from '../use-search-text';

const MIN_LETTERS = 2;

interface PlaceSearchProps {
  onChoose: (place: FoundPlace) => void;
  /** Opens the map, at the user's position if they asked for that. */
  onMap: (point?: Point) => void;
}

export function PlaceSearch({ onChoose, onMap }: PlaceSearchProps): ReactNode {
  const { t } = useTranslation();
  const { narrow } = useLayout();
  const { typed, setTyped, sought } = useSearchText();
  const [isLocating, setLocating] = useState(false);
  const isSought = sought.length >= MIN_LETTERS;
  const found = useQuery(placeRoutes.search, isSought ? { query: { q: sought } } : skipToken, {
    keepPrevious: true,
  });

  async function locate(): Promise<void> {
    setLocating(true);
    const point = await currentPosition({ ask: true });
    setLocating(false);
    if (point) onMap(point);
    else toast.error(t('places.picker.noPosition'));
  }

  function chooseFirst(): void {
    const [first] = found.data?.items ?? [];
    // The rows may still be those of the text as it was a moment ago.
    if (first && !found.isFetching && sought === typed.trim()) onChoose(first);
  }

  const results = ({ items }: { items: FoundPlace[] }): ReactNode =>
    items.length === 0 ? (
      <EmptyState
        icon={SearchX}
        title={t('places.picker.nothingTitle', { text: sought })}
        caption={t('places.picker.nothing')}
      />
    ) : (
      <Menu>
        {items.map((place, index) => (
          <MenuItem
            key={`${place.label} ${pointText(place)}`}
            testID={`place-result-${index}`}
            icon={MapPin}
            iconColor="action"
            label={place.label}
            caption={t(`places.kinds.${place.kind}`)}
            onPress={() => onChoose(place)}
          />
        ))}
      </Menu>
    );

  return (
    <Stack grow>
      <Search
        autoFocus
        label={t('places.picker.search')}
        placeholder={t('places.picker.placeholder')}
        testID="place-search"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={chooseFirst}
      />
      <Grid columns={narrow ? 1 : 2} gap="sm">
        <Button
          compact
          variant="soft"
          icon={MapIcon}
          label={t('places.picker.onMap')}
          testID="place-on-map"
          onPress={() => onMap()}
        />
        <Button
          compact
          variant="soft"
          icon={LocateFixed}
          label={t('places.picker.here')}
          testID="place-here"
          busy={isLocating}
          onPress={locate}
        />
      </Grid>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: space.huge }}
      >
        {isSought ? (
          <Loaded query={found}>{results}</Loaded>
        ) : (
          <EmptyState
            icon={MapPin}
            title={t('places.picker.promptTitle')}
            caption={t('places.picker.prompt')}
          />
        )}
      </ScrollView>
    </Stack>
  );
}
