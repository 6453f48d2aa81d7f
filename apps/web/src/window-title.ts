const appName = document.title;

export function nameWindow(screen: string): () => void {
  document.title = `${screen} · ${appName}`;
  const named = document.title;
  return () => {
    // The next screen may have named the tab already.
    if (document.title === named) document.title = appName;
  };
}
