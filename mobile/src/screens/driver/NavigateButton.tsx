import Navigation from 'lucide-react-native/icons/navigation';
import { Linking, Platform } from 'react-native';
import { t, useT } from '../../text/i18n';
import { Button, type ButtonProps } from '../../ui/Button';
import { toast } from '../../ui/toast';
import { directionsLinks, type Destination } from './handOff';

interface NavigateButtonProps extends Pick<ButtonProps, 'size' | 'style'> {
  to: Destination;
  locationRefused?: boolean;
}

async function openFirst([link, ...others]: string[]): Promise<void> {
  if (link === undefined) return toast(t('trip.noMapApp'), { trouble: true });
  await Linking.openURL(link).catch(() => openFirst(others));
}

export function NavigateButton({ to, locationRefused = false, ...look }: NavigateButtonProps) {
  const t = useT();
  return (
    <Button
      kind="dark"
      icon={Navigation}
      label={t('trip.navigate')}
      onPress={() => openFirst(directionsLinks(to, Platform.OS, locationRefused))}
      {...look}
    />
  );
}
