import { LIST_NAMES, listsApi, type List } from '@ambufleet/core/api/lists';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { api } from '../../data/api';
import { download } from '../../data/download';
import { useProfile } from '../../data/session/useProfile';
import { go } from '../../navigation/go';
import { Button } from '../../ui/Button';
import { toastError } from '../../ui/toast';

/** For the top of a list's page. Only an admin gets them. */
export function ListFileButtons({ list }: { list: List }) {
  if (useProfile().user.role !== 'admin') return null;
  const importButton = (
    <Button kind="secondary" size="small" icon={Upload} label="Import" onPress={() => go('ListImport')} />
  );
  if (list === 'roster') return importButton;
  const save = () =>
    download(LIST_NAMES[list], 'xlsx', (options) => api(listsApi.export, { query: { list }, ...options }));
  return (
    <>
      {importButton}
      <Button
        kind="secondary"
        size="small"
        icon={Download}
        label="Export"
        onPress={() => save().catch(toastError)}
      />
    </>
  );
}
