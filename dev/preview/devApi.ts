/** Vite forwards this path, WebSockets included, to the development server. */
export const apiUrl = `${location.origin}/api`;

/** Calls a route that only the development server has. A `body` makes it a POST. */
export async function requestDevApi<Result>(
  path: string,
  body?: object,
): Promise<Result> {
  const response = await fetch(
    `${apiUrl}/dev/${path}`,
    body && {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    },
  );
  if (!response.ok) {
    throw new Error(`/dev/${path} returned status ${response.status}`);
  }
  return response.json();
}
