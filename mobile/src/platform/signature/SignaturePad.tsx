import { useRef } from 'react';
import { View } from 'react-native';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';
import { useT } from '../../text/i18n';
import { PAD_HEIGHT, type SignaturePadProps, type Stroke } from './strokes';

const WITHOUT_CHROME = `
  body, html { height: 100%; }
  .m-signature-pad { height: 100%; margin: 0; border: none; box-shadow: none; }
  .m-signature-pad--body { border: none; }
  .m-signature-pad--footer { display: none; }`;

export function SignaturePad({ onChange }: SignaturePadProps) {
  const t = useT();
  const canvas = useRef<SignatureViewRef>(null);
  return (
    <View style={{ height: PAD_HEIGHT }} aria-label={t('signature.pad')}>
      <SignatureCanvas
        ref={canvas}
        webStyle={WITHOUT_CHROME}
        onEnd={() => canvas.current?.getData()}
        onGetData={(json) => onChange((JSON.parse(json) as { points: Stroke }[]).map(({ points }) => points))}
      />
    </View>
  );
}
