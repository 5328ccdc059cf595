// At about 6 ms a photo, a range reports progress every one or two seconds.
const TARGET_ROWS_PER_RANGE = 250;

/**
 * camera-roll selects `from < creationDate <= to` in whole seconds, treats 0
 * as no bound and accepts no negative one. `timeMs` is rounded, so a time on a
 * whole second can lie on either side of it.
 */
function getBounds(timeMs) {
  return {
    fromTime: Math.max(Math.ceil(timeMs / 1000) - 1, 0) * 1000,
    toTime: Math.max(Math.floor(timeMs / 1000) + 1, 1) * 1000,
  };
}

/**
 * camera-roll cannot select by id, so this covers the rows that lack details
 * with ranges of creation time that hold few other rows.
 *
 * @param {Iterable<import('../imageRows').ImageRow>} rows In ascending order of
 *   creation time, with null times first.
 * @param {Map<string, unknown>} detailsById The details that are known.
 * @param {import('@/domain/Scheduler').Scheduler} scheduler
 * @returns {Promise<object[]>} Parameters for `CameraRoll.getPhotos`.
 */
export async function findMissingRanges(rows, detailsById, scheduler) {
  const ranges = [];
  let rangeRowCount = 0;
  let hasUndatedRows = false;
  let oldestDatedId;

  await scheduler.forEach(rows, ({ id, creationTime }) => {
    if (!Number.isFinite(creationTime)) {
      hasUndatedRows ||= !detailsById.has(id);
      return;
    }
    oldestDatedId ??= id;
    if (detailsById.has(id)) {
      rangeRowCount = 0;
      return;
    }
    const bounds = getBounds(creationTime);
    const lastRange = ranges.at(-1);
    const canExtend =
      rangeRowCount > 0 && rangeRowCount < TARGET_ROWS_PER_RANGE;
    if (canExtend || lastRange?.toTime === bounds.toTime) {
      lastRange.toTime = bounds.toTime;
      rangeRowCount += 1;
    } else {
      ranges.push(bounds);
      rangeRowCount = 1;
    }
  });

  if (hasUndatedRows) {
    // No time range matches a null date. camera-roll lists newest first, so
    // these rows follow the oldest dated one.
    ranges.push({ after: oldestDatedId });
  }
  return ranges;
}
