import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { today } from '../../../components/availability/wording';
import { PlacePicker } from '../../../components/PlacePicker';
import { AmountField } from '../../../forms';
import { DateField, Grid, IconButton, Row, Stack, useLayout } from '../../../ui';
import type { SearchForm } from './search-form';

/** "8 tonnes from Gebze to Ankara tomorrow": all that most searches need. */
export function SearchFields({ search }: { search: SearchForm }): ReactNode {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const { form, draft, change } = search;
  return (
    <Grid columns={wide ? 2 : 1} gap="sm">
      <Grid columns={wide ? 2 : 1} gap="sm">
        <PlacePicker
          label={t('availability.find.origin')}
          placeholder={t('availability.find.originPlaceholder')}
          testID="search-origin"
          value={draft.origin}
          onChange={(origin) => change({ origin })}
        />
        <Row align="end">
          <Stack grow>
            <PlacePicker
              label={t('availability.find.destination')}
              placeholder={t('availability.anywhere')}
              testID="search-destination"
              value={draft.destination}
              onChange={(destination) => change({ destination })}
            />
          </Stack>
          {draft.destination && (
            <IconButton
              icon={X}
              label={t('availability.find.clearDestination')}
              testID="clear-destination"
              onPress={() => change({ destination: null })}
            />
          )}
        </Row>
      </Grid>
      <Grid columns={2} gap="sm">
        <DateField
          label={t('availability.find.date')}
          testID="search-date"
          min={today()}
          value={draft.date}
          onChange={(date) => change({ date })}
        />
        <AmountField
          kind="kg"
          control={form.control}
          name="weightKg"
          label={t('availability.find.weight')}
          placeholder={t('availability.find.weightPlaceholder')}
          testID="search-weight"
        />
      </Grid>
    </Grid>
  );
}
