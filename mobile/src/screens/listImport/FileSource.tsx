import { LIST_TOO_LARGE, listsApi, MAX_LIST_BYTES } from '@ambufleet/core/api/lists';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { api } from '../../data/api';
import { download } from '../../data/download';
import { pickFile, type PickedFile } from '../../platform/pickFile';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Field } from '../../ui/Field';
import { Input } from '../../ui/Input';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';

export function FileSource({
  disabled,
  onChoose,
}: {
  disabled: boolean;
  onChoose: (file: PickedFile) => void;
}) {
  const [pasted, setPasted] = useState<string | null>(null);
  const pick = () =>
    pickFile(MAX_LIST_BYTES, LIST_TOO_LARGE).then((file) => file && onChoose(file), toastError);
  const saveTemplate = () =>
    download('Ambufleet template', 'xlsx', (options) => api(listsApi.template, options)).catch(toastError);

  return (
    <Card>
      <Text>
        Use your own Excel (.xlsx) or CSV file, with a sheet for each list, or fill in the template. A roster
        may have its days across the top. You see what would change before anything is stored, and nothing is
        ever deleted.
      </Text>
      <Row wrap>
        <Button
          kind="secondary"
          size="small"
          icon={Upload}
          label="Choose a file"
          disabled={disabled}
          onPress={pick}
        />
        <Button
          kind="secondary"
          size="small"
          icon={ClipboardPaste}
          label="Paste rows"
          onPress={() => setPasted(pasted ?? '')}
        />
        <Button kind="quiet" size="small" icon={Download} label="Get the template" onPress={saveTemplate} />
      </Row>
      {pasted !== null && (
        <>
          <Field label="Rows" hint="Copy them from your spreadsheet, with their headings.">
            <Input
              multiline
              autoFocus
              numberOfLines={5}
              aria-label="Rows"
              value={pasted}
              onChangeText={setPasted}
            />
          </Field>
          <Row>
            <Button
              kind="secondary"
              label="Check these rows"
              disabled={disabled || pasted.trim() === ''}
              onPress={() => onChoose({ name: 'Pasted rows', blob: new Blob([pasted]) })}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
