import { SECOND } from '@ambufleet/core/time';
import { useQuery } from '@tanstack/react-query';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useEffect, useState, type ReactNode } from 'react';
import { useSelector } from 'react-redux';
import { settle } from '../../data/duty/service';
import { access } from '../../data/duty/sharing';
import { setRinging } from '../../platform/chime';
import { mendLocation, WORKS_WHEN_LOCKED } from '../../platform/location';
import { checkPhone, type PhoneCheck as Check } from '../../platform/phoneChecks';
import { useT } from '../../text/i18n';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { SharingRequest } from './Sharing';

type LocationFault = 'approximate' | 'refused' | 'blockedInBrowser' | 'switchedOff';

interface PartProps {
  part: Check['part'] | 'location';
  fault?: Check['fault'] | LocationFault;
  openSetting?: () => Promise<unknown>;
  children?: ReactNode;
}

function Part({ part, fault, openSetting, children }: PartProps) {
  const t = useT();
  // No app can read the volume, so that setting is always on offer.
  const offered = fault || part === 'sound' ? openSetting : undefined;
  return (
    <Card
      title={t(`check.${part}`)}
      action={<Badge tone={fault ? 'amber' : 'green'} label={t(fault ? 'check.toFix' : 'check.fine')} />}
    >
      {fault && <Text>{t(`check.${fault}`)}</Text>}
      {children}
      {offered && (
        <Button
          kind={fault ? 'dark' : 'secondary'}
          label={t(WORKS_WHEN_LOCKED ? 'check.openSetting' : 'common.tryAgain')}
          onPress={() => offered().catch(toastError)}
        />
      )}
    </Card>
  );
}

function TestRing() {
  const t = useT();
  const [playing, setPlaying] = useState(false);
  useEffect(() => {
    if (!playing) return;
    setRinging(true).catch(toastError);
    const timer = setTimeout(() => setPlaying(false), 4 * SECOND);
    return () => {
      clearTimeout(timer);
      void setRinging(false);
    };
  }, [playing]);
  return (
    <Row wrap justify="space-between">
      <Text tone="muted">{t('check.volume')}</Text>
      <Button
        kind="secondary"
        label={t(playing ? 'check.stopRing' : 'check.playRing')}
        onPress={() => setPlaying(!playing)}
        style={{ flexGrow: 1 }}
      />
    </Row>
  );
}

/** Whether this phone will be seen on the map and will ring, and the way to each setting that stops it. */
export function PhoneCheck() {
  const t = useT();
  const [open, setOpen] = useState(false);
  const location = useSelector(access.select);
  const { data: checks = [] } = useQuery({
    queryKey: ['phoneCheck'],
    queryFn: checkPhone,
    refetchInterval: open ? SECOND : 5 * SECOND,
  });
  if (!location) return null;
  const faults = checks.filter(({ fault }) => fault).length + Number(location !== 'allowed');
  const blocked = location === 'refused' && !WORKS_WHEN_LOCKED;

  return (
    <>
      <Card flush>
        <ListRow
          icon={Smartphone}
          tone={faults > 0 ? 'amber' : 'green'}
          title={t('check.title')}
          detail={faults > 0 ? t('check.faults', { count: faults }) : t('check.ready')}
          onPress={() => setOpen(true)}
        />
      </Card>
      {open && (
        <Dialog title={t('check.title')} onClose={() => setOpen(false)}>
          {location === 'unasked' ? (
            <SharingRequest />
          ) : (
            <Part
              part="location"
              fault={location === 'allowed' ? undefined : blocked ? 'blockedInBrowser' : location}
              openSetting={() => mendLocation().then(() => settle())}
            />
          )}
          {checks.map((check) => (
            <Part key={check.part} {...check}>
              {check.part === 'sound' && <TestRing />}
            </Part>
          ))}
          {!WORKS_WHEN_LOCKED && <Notice message={t('check.inBrowser')} />}
        </Dialog>
      )}
    </>
  );
}
