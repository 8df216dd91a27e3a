// Declared here so that TypeScript does not infer a literal type from megabytes of JSON.
declare module 'world-atlas/*.json' {
  import type { GeometryCollection, Topology } from 'topojson-specification';

  const topology: Topology<{ countries: GeometryCollection<{ name: string }> }>;
  export default topology;
}
