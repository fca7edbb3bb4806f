export function Notice({title, text, progress}) {
  return (
    <main className="notice">
      <h1>{title}</h1>
      <p>{text}</p>
      {progress !== undefined && <progress aria-label={title} value={progress} />}
    </main>
  );
}
