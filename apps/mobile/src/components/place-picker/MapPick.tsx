import {
  placeRoutes,
  pointText,
  provinceName,
  type FoundPlace,
  type Place,
  type Point,
} from '@freight-match/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapMarker } from '../../platform/map';
import { skipToken, useQuery } from '../../store';
import { space } from '../../theme';
import { Button, Grid, PickerRow, Stack, Text } from '../../ui';
import { useBottomInset } from '../../ui/Page';
import { inDistrict } from './correct';
import { TownSheet } from './TownSheet';

/** A bare point still has to be named by the server. */
export type Pin = Point | Place | FoundPlace;

interface MapPickProps {
  from: Pin | null;
  onChoose: (place: Place) => void;
}

const isNamed = (pin: Pin): pin is Place => 'district' in pin;

export function MapPick({ from, onChoose }: MapPickProps): ReactNode {
  const { t } = useTranslation();
  const homeBar = useBottomInset();
  const [pin, setPin] = useState(from);
  const [correcting, setCorrecting] = useState<'province' | 'district'>();
  const [corrections, setCorrections] = useState(0);
  const guess = useQuery(
    placeRoutes.at,
    pin && !isNamed(pin) ? { query: { point: pointText(pin) } } : skipToken,
  );
  const place = pin && isNamed(pin) ? pin : guess.data;
  const markers = useMemo(
    (): MapMarker[] =>
      pin ? [{ id: 'pin', kind: 'destination', point: pin, selected: true }] : [],
    [pin],
  );

  const advice = !pin ? 'tapMap' : 'approximate' in pin ? 'approximate' : 'check';

  return (
    <Stack grow style={{ paddingBottom: homeBar + space.md }}>
      <MapView
        framed
        label={t('places.picker.mapTitle')}
        testID="place-map"
        fallback={t('places.picker.withoutMap')}
        markers={markers}
        fitKey={corrections}
        onPress={setPin}
      />
      <Text
        variant="caption"
        color={guess.error ? 'error' : 'secondary'}
        role="status"
        testID="place-advice"
      >
        {guess.error?.message ?? t(`places.picker.${advice}`)}
      </Text>
      <Grid gap="sm">
        <PickerRow
          label={t('places.picker.province')}
          testID="place-province"
          value={place && provinceName(place.provinceCode)}
          placeholder={t('places.picker.choose')}
          onPress={() => setCorrecting('province')}
        />
        <PickerRow
          label={t('places.picker.district')}
          testID="place-district"
          value={place?.district}
          placeholder={t('places.picker.choose')}
          onPress={() => setCorrecting('district')}
        />
      </Grid>
      <Button
        label={t('places.picker.confirm')}
        testID="place-confirm"
        busy={guess.isLoading}
        disabled={!place}
        onPress={() => place && onChoose(place)}
      />
      {correcting && (
        <TownSheet
          provinceCode={correcting === 'district' ? place?.provinceCode : undefined}
          onClose={() => setCorrecting(undefined)}
          onChoose={(district) => {
            setPin(inDistrict(place ?? null, district));
            setCorrections(corrections + 1);
            setCorrecting(undefined);
          }}
        />
      )}
    </Stack>
  );
}
