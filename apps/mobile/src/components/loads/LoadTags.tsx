import { formatKg, formatKm, formatWindow, loadTypeNames, type Load } from '@freight-match/core';
import Calendar from 'lucide-react-native/icons/calendar';
import Route from 'lucide-react-native/icons/route';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { useLanguage } from '../../i18n';
import { Row, Tag } from '../../ui';
import { vehicleIcons, vehicleKind } from '../vehicles/look';

/** What a carrier decides by: when, how heavy, which vehicle and how far. */
export function LoadTags({ load, children }: { load: Load; children?: ReactNode }): ReactNode {
  const language = useLanguage();
  return (
    <Row gap="tight" wrap>
      <Tag icon={Calendar} label={formatWindow(load.pickupFrom, load.pickupTo, language)} />
      <Tag icon={Route} label={formatKm(load.routeKm)} />
      <Tag
        icon={Weight}
        label={`${formatKg(load.weightKg)} · ${loadTypeNames[load.loadType][language]}`}
      />
      <Tag
        icon={vehicleIcons[load.vehicleType]}
        label={vehicleKind(load.vehicleType, load.bodies, language)}
      />
      {children}
    </Row>
  );
}
