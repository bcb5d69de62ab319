import { printColors } from '../../theme/printColors';
import { html } from '../../utils/diary/html';

// iOS prints no backgrounds, so the page uses only text, borders and SVG.
export const EXPORT_STYLES = html`<style>
  @page {
    margin: 16mm 14mm;
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      color: ${printColors.textSecondary};
      font: 9pt sans-serif;
    }
  }
  body {
    margin: 0;
    color: ${printColors.text};
    font: 10.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    word-wrap: break-word;
  }
  header {
    padding-bottom: 10pt;
    border-bottom: 2pt solid ${printColors.brand};
  }
  h1,
  h2,
  h3,
  p,
  figure {
    margin: 0;
  }
  h1 {
    font-size: 20pt;
  }
  h2 {
    margin: 16pt 0 6pt;
    font-size: 13pt;
    break-after: avoid;
  }
  h3 {
    font-size: inherit;
  }
  .brand {
    color: ${printColors.brand};
    font-weight: bold;
  }
  .range {
    margin-top: 6pt;
    font-weight: bold;
  }
  .secondary,
  th {
    color: ${printColors.textSecondary};
    font-size: 9pt;
  }
  figure {
    display: inline-block;
    box-sizing: border-box;
    width: 49%;
    padding: 8pt 14pt 4pt 0;
    vertical-align: top;
    break-inside: avoid;
  }
  svg {
    display: block;
    width: 100%;
  }
  svg text {
    fill: ${printColors.textSecondary};
    font-size: 10px;
  }
  svg line {
    stroke: ${printColors.divider};
  }
  svg path {
    stroke: ${printColors.severity};
    stroke-linecap: round;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    table-layout: fixed;
  }
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: 5pt 8pt 5pt 0;
    border-bottom: 0.5pt solid ${printColors.divider};
    text-align: left;
    vertical-align: top;
  }
  .body {
    white-space: pre-wrap;
  }
</style>`;
