/** Runs in the page. Resolves after 6 frames without a DOM change, or after 45 frames of an animation. */
export async function waitUntilStable() {
  let stableFrameCount = 0;
  const observer = new MutationObserver(() => {
    stableFrameCount = 0;
  });
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  for (let frame = 0; frame < 45 && stableFrameCount < 6; frame += 1) {
    await new Promise(requestAnimationFrame);
    stableFrameCount += 1;
  }
  observer.disconnect();
}
