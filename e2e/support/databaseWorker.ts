/** In a browser, expo-sqlite sends every call to a worker. */

/** Lets `callCount` database calls through, and holds later ones until `resumeDatabase`. */
export function pauseDatabase(page, callCount = 0) {
  return page.evaluate((remainingCount) => {
    const { postMessage } = Worker.prototype;
    const resumption = new Promise((resolve) => (window.resumeDatabase = resolve));
    Worker.prototype.postMessage = async function (...parameters) {
      remainingCount -= 1;
      if (remainingCount < 0) await resumption;
      postMessage.apply(this, parameters);
    };
  }, callCount);
}

export function resumeDatabase(page) {
  return page.evaluate(() => window.resumeDatabase());
}

export function failNextDatabaseCall(page) {
  return page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    Worker.prototype.postMessage = () => {
      Worker.prototype.postMessage = postMessage;
      throw new Error('Simulated I/O error');
    };
  });
}
