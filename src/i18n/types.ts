type SingularKey = `${string}_one`;

/** The keys of the English `Source`. Japanese and Chinese have no singular, so it is optional. */
export type Translated<Source> = {
  [Key in Exclude<keyof Source, SingularKey>]: Source[Key] extends string
    ? string
    : Translated<Source[Key]>;
} & { [Key in Extract<keyof Source, SingularKey>]?: string };
