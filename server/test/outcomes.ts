/** An answer in brief, such as `200`, `409 not_pending` or `400 startDate:date_invalid`. */
export async function outcome(call: Promise<{ status: number; body }>) {
  const { status, body } = await call;
  const faults = Object.entries(body.fields ?? {}).map((fault) => fault.join(':'));
  return [status, ...(faults.length > 0 ? faults : body.code ? [body.code] : [])].join(' ');
}

/** How many of `count` simultaneous calls had each outcome. */
export async function race(
  count: number,
  call: (index: number) => Promise<{ status: number; body }>,
) {
  const outcomes = await Promise.all(
    Array.from({ length: count }, (_, index) => outcome(call(index))),
  );
  return Object.fromEntries(
    [...new Set(outcomes)].map((one) => [one, outcomes.filter((other) => other === one).length]),
  );
}
