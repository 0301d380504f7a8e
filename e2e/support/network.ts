/** The next write reaches the server, but its reply never reaches the page. */
export async function loseNextReply(page) {
  let isLost = false;
  await page.route('**/api/**', async (route) => {
    if (isLost || route.request().method() === 'GET') return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}
