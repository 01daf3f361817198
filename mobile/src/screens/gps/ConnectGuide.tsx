import { useState } from 'react';
import { serverAddress } from '../../data/session/serverAddress';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { QrCode } from '../../ui/QrCode';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { FEED_KINDS, isLoopback, recipeFor, type FeedKind } from './recipes';
import { Snippet } from './Snippet';

export function ConnectGuide({ feedKey }: { feedKey?: string }) {
  const [kind, setKind] = useState<FeedKind>('traccar');
  const server = serverAddress.get() ?? '';
  const { before, snippet, settings, after, scan } = recipeFor(kind, server, feedKey ?? 'YOUR_KEY');
  return (
    <>
      <Segments
        label="What sends the positions"
        options={optionsOf(FEED_KINDS)}
        value={kind}
        onChange={setKind}
      />
      <Text>{before}</Text>
      <Snippet label="the settings" text={snippet} />
      {settings && <Text>{settings}</Text>}
      {feedKey && scan && (
        <>
          <Text>Or scan this from the app’s Settings, which sets them all.</Text>
          <QrCode text={scan} label="The settings as a QR code" size={200} />
        </>
      )}
      <Text>{after}</Text>
      {isLoopback(server) && (
        <Notice message="This address works only on the server itself. From a phone or another computer, use the server's network address." />
      )}
    </>
  );
}
