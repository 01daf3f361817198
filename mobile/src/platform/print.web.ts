import { toPage, type PrintedDocument } from '../text/print/document';

export const PRINT_VERB: string = 'Print or save';

const FRAME_ID = 'printed-document';

/** Opens the browser's print dialog, which also saves PDFs. The frame may run no script. */
export async function printDocument(printed: PrintedDocument): Promise<void> {
  erasePrintedFiles();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: printed.title,
    srcdoc: toPage(printed),
  });
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  Object.assign(frame.style, { position: 'fixed', width: '0', height: '0', visibility: 'hidden' });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

export function erasePrintedFiles(): void {
  document.getElementById(FRAME_ID)?.remove();
}
