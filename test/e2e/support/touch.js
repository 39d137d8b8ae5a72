const STEP_COUNT = 10;

function interpolatePoint({ from, to }, fraction, id) {
  return {
    id,
    x: from[0] + (to[0] - from[0]) * fraction,
    y: from[1] + (to[1] - from[1]) * fraction,
  };
}

/** Drags each of `fingers`, `{ from: [x, y], to: [x, y] }`, with touch events that Chromium itself makes. */
export async function dragFingers(page, fingers) {
  const client = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    await client.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map((finger, id) => interpolatePoint(finger, step / STEP_COUNT, id)),
    });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await client.detach();
}
