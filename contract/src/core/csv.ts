/** Without it Excel reads a file in the system's legacy encoding. */
export const BYTE_ORDER_MARK = '\ufeff';

/** What a spreadsheet would run as a formula, sparing negative numbers. */
export const SPREADSHEET_FORMULA = /^(?!-\d+(\.\d+)?$)([\t\r\n]|\s*[=+\-@＝＋－＠])/;
