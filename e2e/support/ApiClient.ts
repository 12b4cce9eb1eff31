/** Calls the server as one user or gateway. A method returns the body, or throws on a refusal. */
export class ApiClient {
  profile;

  constructor(
    readonly serverUrl: string,
    readonly token?: string,
  ) {}

  static async signIn(serverUrl: string, credentials: { email: string; password: string }) {
    const { accessToken } = await new ApiClient(serverUrl).post('/auth/login', credentials);
    const client = new ApiClient(serverUrl, accessToken);
    client.profile = await client.get('/me');
    return client;
  }

  get = (path: string) => this.sendRequest('GET', path);
  post = (path: string, body = {}) => this.sendRequest('POST', path, body);
  put = (path: string, body = {}) => this.sendRequest('PUT', path, body);
  patch = (path: string, body = {}) => this.sendRequest('PATCH', path, body);
  delete = (path: string) => this.sendRequest('DELETE', path);
  listItems = async (path: string) => (await this.get(path)).items;

  private async sendRequest(method: string, path: string, body?: object) {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: {
        Authorization: `Bearer ${this.token}`,
        'Content-Type': 'application/json',
        Connection: 'close',
      },
      body: JSON.stringify(body),
    });
    if (!response.ok)
      throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
    return response.status === 204 ? undefined : response.json();
  }
}
