import { html } from '@evenkeel/domain/html';
import { renderEventPages } from './eventPages';
import type { ReportData } from './reportData';
import { renderSummaryPage } from './summaryPage';

/** Uses system fonts and no other resource, so that it prints offline. */
export function renderReportHtml(data: ReportData): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Seizure diary: ${data.displayName}</title>
        <style>
          @page {
            size: letter;
            margin: 0.5in;
          }
          body {
            margin: 0;
            color: #16182b;
            font:
              9pt/1.3 -apple-system,
              Roboto,
              Helvetica,
              Arial,
              sans-serif;
            overflow-wrap: break-word;
          }
          h1 {
            margin: 0;
            color: #1e2761;
            font-size: 17pt;
          }
          h2 {
            margin: 10pt 0 3pt;
            color: #1e2761;
            font-size: 10.5pt;
            break-after: avoid;
          }
          p {
            margin: 2pt 0;
          }
          small,
          th,
          .muted {
            color: #50535f;
            font-size: 8pt;
            font-weight: normal;
          }
          table {
            width: 100%;
            border-collapse: collapse;
          }
          tr {
            break-inside: avoid;
          }
          th,
          td {
            max-width: 3.2in;
            padding: 2.5pt 8pt 2.5pt 0;
            border-bottom: 0.5pt solid #d0d0d8;
            text-align: left;
            vertical-align: top;
          }
          th,
          .events td:first-child {
            white-space: nowrap;
          }
          .figures {
            display: flex;
            justify-content: space-between;
            margin-top: 8pt;
            padding: 6pt 10pt;
            border: 1pt solid #d4a843;
            border-radius: 6pt;
          }
          .figures b {
            display: block;
            font-size: 17pt;
          }
          .columns {
            display: flex;
            gap: 18pt;
          }
          .columns section {
            flex: 1;
            min-width: 0;
          }
          .disclaimer {
            margin-top: 10pt;
          }
          .events {
            break-before: page;
          }
          .events td {
            min-width: 0.8in;
            white-space: pre-wrap;
          }
          .events td:nth-child(2) {
            min-width: 1.3in;
          }
        </style>
      </head>
      <body>
        ${renderSummaryPage(data)} ${renderEventPages(data)}
      </body>
    </html>`.markup;
}
