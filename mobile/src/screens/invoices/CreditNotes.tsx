import type { InvoiceInFull } from '@ambufleet/core/api/invoices';
import { formatRupees } from '@ambufleet/core/money';
import Printer from 'lucide-react-native/icons/printer';
import { PRINT_VERB, printDocument } from '../../platform/print';
import { dotted, formatDate } from '../../text/format';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { toastError } from '../../ui/toast';
import { creditNoteDocument } from './invoiceFiles';

export function CreditNotes({ invoice }: { invoice: InvoiceInFull }) {
  if (invoice.creditNotes.length === 0) return null;
  return (
    <>
      <Text variant="section">Credit notes</Text>
      <Card flush>
        {invoice.creditNotes.map((note) => (
          <ListRow
            key={note.id}
            title={dotted(note.number, formatRupees(note.amount))}
            detail={dotted(formatDate(note.issuedAt), note.bookingNumber, note.patientName)}
            trailing={
              <IconButton
                icon={Printer}
                label={`${PRINT_VERB} ${note.number}`}
                onPress={() => printDocument(creditNoteDocument(note, invoice)).catch(toastError)}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
