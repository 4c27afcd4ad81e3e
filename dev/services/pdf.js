/**
 * A page can produce a PDF only through the print dialog, so the cached file
 * holds the HTML and sharing that file prints it.
 */
export function createPdfService(files) {
  const printedDocuments = [];
  let frame;

  async function printDocument({ fileName, html }) {
    frame?.remove();
    frame = Object.assign(document.createElement('iframe'), {
      title: fileName,
      srcdoc: html,
      hidden: true,
    });
    await new Promise(resolve => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    printedDocuments.push({ fileName, html });

    // "Save as PDF" proposes the top-level document's title as the file name.
    const pageTitle = document.title;
    document.title = fileName;
    frame.contentWindow.print();
    document.title = pageTitle;
  }

  return {
    printDocument,
    getPrintedDocuments: () => [...printedDocuments],
    createPdf: ({ html, fileName }) => files.writeFile(fileName, html),
  };
}
