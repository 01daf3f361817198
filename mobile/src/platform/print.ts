import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { toFileName, toPage, type PrintedDocument } from '../text/print/document';

/** Starts a button's label: "Share receipt" on a phone, "Print or save receipt" on the web. */
export const PRINT_VERB: string = 'Share';

const A4_POINTS = { width: 595, height: 842 };
const IOS_MARGINS = { top: 45, right: 45, bottom: 45, left: 45 };

/** Renders a PDF and offers it to the share sheet. */
export async function printDocument(printed: PrintedDocument): Promise<void> {
  const { uri } = await printToFileAsync({ html: toPage(printed), ...A4_POINTS, margins: IOS_MARGINS });
  const pdf = new File(Paths.cache, `${toFileName(printed.title)}.pdf`);
  await new File(uri).move(pdf, { overwrite: true });
  await shareAsync(pdf.uri, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
    dialogTitle: printed.title,
  });
}

/** The PDFs name patients, but another app may still be reading one when the share sheet closes. */
export function erasePrintedFiles(): void {
  for (const entry of Paths.cache.list()) if (entry.name.endsWith('.pdf')) entry.delete();
}
