/** The size in bytes of the record that ends a ZIP archive without a comment, such as an .xlsx file. */
export const ZIP_END_RECORD_SIZE = 22;

const ZIP_END_SIGNATURE = [0x50, 0x4b, 0x05, 0x06];

/** Reports whether bytes end as a ZIP archive does. A truncated archive or a captive portal's page does not. */
export function hasZipEndRecord(bytes) {
  const offset = bytes.length - ZIP_END_RECORD_SIZE;
  return ZIP_END_SIGNATURE.every((byte, index) => bytes[offset + index] === byte);
}
