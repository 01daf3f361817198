import { useState } from 'react';
import { View } from 'react-native';
import { SignaturePad } from '../../platform/signature/SignaturePad';
import { toSignature, type Stroke } from '../../platform/signature/strokes';
import { useT } from '../../text/i18n';
import { color } from '../../theme';
import { Button } from '../../ui/Button';
import { cardFrame } from '../../ui/Card';
import { Dialog } from '../../ui/Dialog';

export function SignatureDialog({
  onSign,
  onClose,
}: {
  onSign: (path: string) => void;
  onClose: () => void;
}) {
  const t = useT();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [sheet, setSheet] = useState(0);

  function clear() {
    setStrokes([]);
    setSheet(sheet + 1);
  }

  function save() {
    onClose();
    onSign(toSignature(strokes));
  }

  // The pad sits in the footer, since a scrolling body would take its strokes for swipes.
  return (
    <Dialog
      title={t('signature.title')}
      description={t('signature.note')}
      onClose={onClose}
      footer={
        <>
          <View style={[cardFrame, { width: '100%', overflow: 'hidden', borderColor: color.fieldLine }]}>
            <SignaturePad key={sheet} onChange={setStrokes} />
          </View>
          <Button kind="secondary" label={t('signature.clear')} onPress={clear} />
          <Button
            label={t('signature.save')}
            disabled={strokes.length === 0}
            onPress={save}
            style={{ flexGrow: 1 }}
          />
        </>
      }
    />
  );
}
