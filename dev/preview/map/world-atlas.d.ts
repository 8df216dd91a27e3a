// Declared here so that TypeScript does not infer literal types from megabytes of JSON.
declare module 'world-atlas/countries-50m.json' {
  import type { GeometryCollection, Topology } from 'topojson-specification';

  const topology: Topology<{ countries: GeometryCollection<{ name: string }> }>;
  export default topology;
}

declare module 'world-atlas/countries-10m.json' {
  import topology from 'world-atlas/countries-50m.json';

  export default topology;
}
