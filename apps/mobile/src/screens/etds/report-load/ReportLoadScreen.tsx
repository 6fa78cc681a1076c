import { etdsAccountRoutes, reportRoutes } from '@freight-match/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoVehicles } from '../../../components/vehicles/NoVehicles';
import { useVehicles } from '../../../components/vehicles/use-vehicles';
import type { ScreenProps } from '../../../navigation/types';
import { skipToken, useQuery } from '../../../store';
import { Pending, Screen, Spinner } from '../../../ui';
import { useRecentReports } from './EarlierTrips';
import {
  blankOpening,
  draftName,
  editOpening,
  newOpening,
  withinFleet,
  type Opening,
} from './opening';
import { ReportEditor } from './ReportEditor';
import { useStoredDraft } from './use-draft';

type Params = NonNullable<ScreenProps<'ReportLoad'>['route']['params']>;

export function ReportLoadScreen({ route: { params = {} } }: ScreenProps<'ReportLoad'>): ReactNode {
  return <ReportLoad key={`${params.id}/${params.copyOf}`} {...params} />;
}

function ReportLoad({ id, copyOf, addLoad }: Params): ReactNode {
  const { t } = useTranslation();
  const sourceId = id ?? copyOf;
  const source = useQuery(reportRoutes.get, sourceId ? { params: { id: sourceId } } : skipToken);
  const vehicles = useVehicles();
  const crews = useQuery(etdsAccountRoutes.crews, {});
  const recent = useRecentReports();
  const draft = useStoredDraft(draftName(id));
  // Each opening gets a new editor, so nothing of the last one's errors or folds is left.
  const [opened, setOpened] = useState<{ opening: Opening; count: number }>();

  const edited = id ? source.data : undefined;
  const fleet = { vehicleIds: vehicles.items.map(({ id }) => id), crews: crews.data?.items ?? [] };
  const open = (opening: Opening): void =>
    setOpened({
      opening: id ? opening : withinFleet(opening, fleet),
      count: (opened?.count ?? 0) + 1,
    });
  const instead = (content: ReactNode): ReactNode => (
    <Screen title={t(id ? 'reportForm.edit' : 'reportForm.title')} testID="report-load">
      {content}
    </Screen>
  );

  if (sourceId && !source.data) return instead(<Pending query={source} />);
  if (opened)
    return (
      <ReportEditor
        key={opened.count}
        opening={opened.opening}
        edited={edited}
        vehicles={vehicles.items}
        crews={fleet.crews}
        otherDraft={opened.count === 1 && opened.opening.from === 'copy' ? draft : null}
        onOpen={open}
        onRestart={() => open(edited ? editOpening(edited) : blankOpening(fleet, Date.now()))}
      />
    );

  const isFleetComing = vehicles.isLoading || (vehicles.hasMore && !vehicles.error);
  if (!id && !isFleetComing && vehicles.items.length === 0)
    return instead(vehicles.error ? <Pending query={vehicles} /> : <NoVehicles />);
  // What arrives late would move the form under a thumb, or change what it was filled from.
  const isWaiting = isFleetComing || source.isFetching || crews.isLoading || recent.isLoading;
  if (!isWaiting && draft !== undefined)
    open(
      edited
        ? editOpening(edited, { draft, addLoad })
        : newOpening({ draft, copied: source.data }, fleet, Date.now()),
    );
  return instead(<Spinner />);
}
