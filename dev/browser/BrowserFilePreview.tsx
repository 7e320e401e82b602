import { useRef, type CSSProperties, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import type { PdfDocument, TextFile } from '../../src/services/FileSharer';
import { Button } from '../../src/ui/Button';
import { SPACING } from '../../src/ui/tokens';

const PIXELS_PER_POINT = 4 / 3;
const FRAME_STYLE: CSSProperties = { flex: 1, border: 0, background: 'white' };

export function downloadTextFile({ baseName, type, text }: TextFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text]));
  link.download = `${baseName}.${type}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Shows a PDF's HTML scaled to the window. The browser's print dialog saves it as a PDF. */
export function BrowserPdfPreview({ file }: { file: PdfDocument }): ReactNode {
  const frame = useRef<HTMLIFrameElement>(null);
  const frameWidth = useWindowDimensions().width - 2 * SPACING.screen;
  const { width, margin } = file.page;
  const zoom = Math.min(1, frameWidth / (width * PIXELS_PER_POINT));
  const previewStyles = `<style media="screen">
    body { width: ${width}pt; margin: auto; zoom: ${zoom}; }
    body > section { padding: ${margin}pt; border-bottom: 8px solid lightgray; }
  </style>`;
  return (
    <>
      <iframe
        ref={frame}
        title="PDF preview"
        sandbox="allow-same-origin allow-modals"
        srcDoc={file.html + previewStyles}
        style={FRAME_STYLE}
      />
      <Button label="Print or save as PDF" onPress={() => frame.current?.contentWindow?.print()} />
    </>
  );
}
