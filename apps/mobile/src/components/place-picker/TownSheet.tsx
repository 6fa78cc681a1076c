import { fold, placeRoutes, provinceName, provinceNames, type Place } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { skipToken, useQuery } from '../../store';
import { Loaded, Menu, MenuItem, Search, Sheet } from '../../ui';

interface TownSheetProps {
  /** Without one, the province is asked for first. */
  provinceCode: number | undefined;
  onChoose: (district: Place) => void;
  onClose: () => void;
}

const provinces = provinceNames.map((name, index) => ({ name, code: index + 1 }));

export function TownSheet({ onChoose, onClose, ...given }: TownSheetProps): ReactNode {
  const { t } = useTranslation();
  const [provinceCode, setProvinceCode] = useState(given.provinceCode);
  const [typed, setTyped] = useState('');
  const districts = useQuery(
    placeRoutes.districts,
    provinceCode ? { query: { provinceCode } } : skipToken,
  );
  const matches = (text: string): boolean => fold(text).includes(fold(typed.trim()));

  return (
    <Sheet
      open
      title={provinceCode ? provinceName(provinceCode) : t('places.picker.province')}
      testID="town-sheet"
      onClose={onClose}
    >
      <Search
        label={t(provinceCode ? 'places.picker.district' : 'places.picker.province')}
        testID="town-search"
        value={typed}
        onChangeText={setTyped}
      />
      {provinceCode ? (
        <Loaded query={districts}>
          {({ items }) => (
            <Menu>
              {items
                .filter(({ district }) => matches(district))
                .map((place, index) => (
                  <MenuItem
                    key={place.district}
                    label={place.district}
                    testID={`district-${index}`}
                    onPress={() => onChoose(place)}
                  />
                ))}
            </Menu>
          )}
        </Loaded>
      ) : (
        <Menu>
          {provinces
            .map((province) => ({ ...province, plate: String(province.code).padStart(2, '0') }))
            .filter(({ name, plate }) => matches(`${plate} ${name}`))
            .map(({ name, code, plate }) => (
              <MenuItem
                key={code}
                label={name}
                value={plate}
                testID={`province-${code}`}
                onPress={() => {
                  setTyped('');
                  setProvinceCode(code);
                }}
              />
            ))}
        </Menu>
      )}
    </Sheet>
  );
}
