const frameId = 'print-frame';

/** Prints from a hidden frame, so that none of the app reaches the paper. */
export function printHtml(page: string): Promise<void> {
  document.getElementById(frameId)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: frameId, srcdoc: page });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow?.print();
      resolve();
    };
    document.body.append(frame);
  });
}
