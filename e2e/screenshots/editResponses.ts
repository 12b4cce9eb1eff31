import type { AppPage } from '../support/AppPage';

/** Passes the body of each matching response through `editBody`, which leaves the demo unchanged. */
export function editResponses(app: AppPage, urlPattern: RegExp, editBody: (body) => unknown) {
  return app.page.route(urlPattern, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: editBody(await response.json()) });
  });
}
