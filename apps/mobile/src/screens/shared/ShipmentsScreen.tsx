import { companyRoutes, formatNumber, type OwnListQuery } from '@freight-match/core';
import Archive from 'lucide-react-native/icons/archive';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../components/LoadCard';
import { OfferCard } from '../../components/OfferCard';
import { ShipmentCard } from '../../components/ShipmentCard';
import { useSearchText } from '../../components/use-search-text';
import { skipToken, useQuery, useUser } from '../../store';
import { ChipGroup, EmptyState, List, Screen, Search, Segmented } from '../../ui';
import { NothingCurrent } from './shipments/NothingCurrent';
import { useOwnRecords, type OwnRecord } from './shipments/use-own-records';

const phases = ['current', 'past'] as const;
const scopes = ['company', 'mine'] as const;

function cardOf(record: OwnRecord): ReactNode {
  if ('offerId' in record) return <ShipmentCard shipment={record} />;
  return 'load' in record ? <OfferCard offer={record} /> : <LoadCard load={record} />;
}

export function ShipmentsScreen(): ReactNode {
  const { t } = useTranslation();
  const isCargo = useUser().role === 'cargo';
  const [phase, setPhase] = useState<(typeof phases)[number]>('current');
  const [chosenScope, setScope] = useState<OwnListQuery['scope']>('company');
  const { typed, setTyped, sought } = useSearchText();
  const company = useQuery(companyRoutes.get, isCargo ? {} : skipToken);
  const hasColleagues = (company.data?.members.length ?? 0) > 1;
  const scope = hasColleagues ? chosenScope : 'company';

  const filter = { scope, q: sought || undefined };
  const records = {
    current: useOwnRecords({ ...filter, phase: 'current' }),
    past: useOwnRecords({ ...filter, phase: 'past' }),
  };

  function phaseLabel(value: typeof phase): string {
    const { total } = records[value];
    const name = t(`shipments.list.${value}`);
    return total === undefined ? name : `${name} (${formatNumber(total)})`;
  }

  function empty(): ReactNode {
    if (sought)
      return (
        <EmptyState
          icon={SearchX}
          title={t('shipments.list.noMatchTitle', { text: sought })}
          caption={t('shipments.list.noMatch')}
        />
      );
    if (phase === 'current') return <NothingCurrent isNew={!records.past.total} />;
    return (
      <EmptyState
        icon={Archive}
        title={t('shipments.list.noPastTitle')}
        caption={t('shipments.list.noPast')}
      />
    );
  }

  return (
    <Screen
      testID="shipments"
      title={t(isCargo ? 'common.tabs.shipments' : 'common.tabs.trips')}
      scroll={false}
      pinned={
        <>
          <Segmented
            label={t('shipments.list.phase')}
            testID="shipments-phase"
            options={phases.map((value) => ({ value, label: phaseLabel(value) }))}
            value={phase}
            onChange={setPhase}
          />
          <Search
            label={t('shipments.list.search')}
            testID="shipments-search"
            value={typed}
            onChangeText={setTyped}
          />
        </>
      }
    >
      <List
        key={phase}
        testID="shipments-list"
        query={records[phase]}
        renderItem={cardOf}
        empty={empty()}
        header={
          hasColleagues && (
            <ChipGroup
              label={t('shipments.list.scope')}
              testID="shipments-scope"
              options={scopes.map((value) => ({ value, label: t(`shipments.list.${value}`) }))}
              value={scope}
              onChange={setScope}
            />
          )
        }
      />
    </Screen>
  );
}
