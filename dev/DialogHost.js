/** Draws the stand-in system dialog over the app. */
export function DialogHost({ dialog }) {
  if (!dialog) return null;
  return (
    <div className="dialog-backdrop">
      <div className="dialog" role="dialog" aria-label={dialog.title}>
        <small>Stand-in system dialog</small>
        <p>{dialog.title}</p>
        {Object.entries(dialog.choices).map(([label, value]) => (
          <button key={label} onClick={() => dialog.onChoose(value)}>
            {label}
          </button>
        ))}
      </div>
    </div>
  );
}
