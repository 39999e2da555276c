/** The keys of the English `Source`, each with any text. */
export type Translation<Source> = {
  [Key in keyof Source]: Source[Key] extends string ? string : Translation<Source[Key]>;
};

export type PartialTranslation<Source> = {
  [Key in keyof Source]?: Source[Key] extends string ? string : PartialTranslation<Source[Key]>;
};
