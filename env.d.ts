declare namespace NodeJS {
  interface ProcessEnv {
    // Expo's own declaration makes every variable `any`.
    [name: string]: string | undefined;
  }
}
