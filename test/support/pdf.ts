import { extractText, getDocumentProxy } from 'unpdf';
import { launchChromium } from './chromium';

export async function printHtmlToPdf(html) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    await page.setContent(html);
    return await page.pdf({ preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}

export async function readPdf(bytes) {
  const document = await getDocumentProxy(new Uint8Array(bytes));
  const { text } = await extractText(document);
  const [, , width, height] = (await document.getPage(1)).view;
  return { width, height, pageTexts: text.map((pageText) => pageText.replace(/\s+/g, ' ')) };
}
