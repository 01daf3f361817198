import { useState } from 'react';
import { serverAddress } from '../../data/session/serverAddress';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { FEED_KINDS, isLoopback, recipeFor, type FeedKind } from './recipes';
import { Snippet } from './Snippet';

export function ConnectGuide({ feedKey = 'YOUR_KEY' }: { feedKey?: string }) {
  const [kind, setKind] = useState<FeedKind>('traccar');
  const server = serverAddress.get() ?? '';
  const { before, snippet, after } = recipeFor(kind, server, feedKey);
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
      <Text>{after}</Text>
      {isLoopback(server) && (
        <Notice message="This address works only on the server itself. From a phone or another computer, use the server's network address." />
      )}
    </>
  );
}
