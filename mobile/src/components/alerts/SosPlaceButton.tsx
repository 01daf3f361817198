import type { Alert } from '@ambufleet/core/api/alerts';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Button } from '../../ui/Button';
import { toastError } from '../../ui/toast';

/** Opens the map app, from where the place can be passed on to the police or another crew. */
export function SosPlaceButton({ alert: { place } }: { alert: Alert }) {
  if (!place) return null;
  const link = `https://www.google.com/maps/search/?api=1&query=${place.lat}%2C${place.lon}`;
  return (
    <Button
      kind="secondary"
      size="small"
      icon={ExternalLink}
      label="Sent from"
      aria-label="Open where the SOS was sent from"
      onPress={() => openURL(link).catch(toastError)}
    />
  );
}
