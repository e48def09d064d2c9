import { strToU8, zipSync } from 'fflate';

const namespace = 'http://schemas.openxmlformats.org';
const relationships = `${namespace}/officeDocument/2006/relationships`;

/** A cell is text, a number, `{ iso: text }`, `{ date: serial }` or `{ time: fractionOfDay }`. */
function buildCellXml(cell, reference) {
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  if (cell.iso) return `<c r="${reference}" t="d"><v>${cell.iso}</v></c>`;
  return `<c r="${reference}" s="${cell.date ? 1 : 2}"><v>${cell.date ?? cell.time}</v></c>`;
}

function buildSheetXml(rows) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const cellsXml = cells.map((cell, index) =>
      buildCellXml(cell, `${'ABCDEFGH'[index]}${rowIndex + 1}`),
    );
    return cells.length > 0 ? `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

/** Returns the bytes of an XLSX file with one worksheet for each key of `rowsBySheet`. */
export function buildWorkbook(rowsBySheet) {
  const names = Object.keys(rowsBySheet);
  const sheets = names.map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index}"/>`,
  );
  const links = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${relationships}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
  );
  const entries = {
    'xl/workbook.xml': `<workbook xmlns:r="${relationships}"><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}<Relationship Id="styles" Type="${relationships}/styles" Target="styles.xml"/></Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="18"/></cellXfs></styleSheet>',
  };
  for (const [index, name] of names.entries()) {
    entries[`xl/worksheets/sheet${index}.xml`] = buildSheetXml(rowsBySheet[name]);
  }
  return zipSync(
    Object.fromEntries(Object.entries(entries).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
