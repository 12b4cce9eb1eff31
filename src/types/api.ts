// The API's types and enum values, for the layers that may not import services.
export * from '../services/api/generated/types.gen';
