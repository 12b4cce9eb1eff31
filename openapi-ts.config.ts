import { defineConfig } from '@hey-api/openapi-ts';

export default defineConfig({
  input: './server/openapi.json',
  output: 'src/services/api/generated',
  plugins: [
    { name: '@hey-api/client-axios', throwOnError: true },
    { name: '@hey-api/typescript', enums: 'javascript' },
    '@hey-api/sdk',
    {
      name: '@tanstack/react-query',
      mutationOptions: false,
      queryKeys: { tags: true },
      infiniteQueryKeys: { tags: true },
    },
  ],
});
