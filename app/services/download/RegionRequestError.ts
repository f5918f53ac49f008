type RegionRefusal =
  | {cause: 'nameEmpty' | 'nameTooLong' | 'invalidArea' | 'areaTooLarge'}
  /** `neededBytes` is the free space that the download requires. */
  | {cause: 'notEnoughSpace'; neededBytes: number};

/** `download` or `rename` refused its arguments and changed nothing. */
export class RegionRequestError extends Error {
  readonly refusal: RegionRefusal;

  constructor(refusal: RegionRefusal) {
    super(`The region request was refused: ${JSON.stringify(refusal)}`);
    this.name = 'RegionRequestError';
    this.refusal = refusal;
  }
}
