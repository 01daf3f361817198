import { type HistoryImport, historyImportsApi } from '@ambufleet/core/api/historyImports';
import { QueryView } from '../../components/QueryView';
import { useRead, useWrite } from '../../data/queries/hooks';
import { countOf, dotted, formatDate } from '../../text/format';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { confirm } from '../../ui/confirm';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { toast, toastError } from '../../ui/toast';

export function PastImports({ onUndone }: { onUndone: () => void }) {
  const imports = useRead(historyImportsApi.list, {});
  const undo = useWrite(historyImportsApi.undo, {
    onSuccess() {
      toast('Import undone');
      onUndone();
    },
    onError: toastError,
  });

  async function askToUndo({ id, name, rows }: HistoryImport) {
    const message = `This takes ${countOf(rows, 'pickup')} off the map, less any that another file holds too.`;
    if (await confirm({ title: `Undo ${name}?`, message, action: 'Undo import' }))
      undo.mutate({ params: { id } });
  }

  return (
    <>
      <Text variant="section">Imported files</Text>
      <QueryView query={imports}>
        {({ items }) =>
          items.length === 0 ? (
            <Text tone="muted">None yet.</Text>
          ) : (
            <Card flush>
              {items.map((file) => (
                <ListRow
                  key={file.id}
                  title={file.name}
                  detail={dotted(
                    countOf(file.rows, 'row'),
                    `${formatDate(file.from)} to ${formatDate(file.to)}`,
                  )}
                  trailing={
                    <Button
                      kind="secondary"
                      size="small"
                      label="Undo"
                      aria-label={`Undo ${file.name}`}
                      onPress={() => askToUndo(file)}
                    />
                  }
                />
              ))}
            </Card>
          )
        }
      </QueryView>
    </>
  );
}
