import { printAsync } from 'expo-print';

export async function printHtml(page: string): Promise<void> {
  try {
    await printAsync({ html: page });
  } catch (error) {
    // iOS rejects when the person closes the print sheet.
    const closed =
      error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
    if (!closed) throw error;
  }
}
