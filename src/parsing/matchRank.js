/** How well spoken words agree with a colleague's name. Lower is better. */
export const MATCH_RANK = {
  exact: 0, // «скажи Ивану» for Иван
  alias: 1, // «скажи Ване» for Иван; a spelling variant; a maiden name
  otherCase: 2, // «скажи Иван Петров»: exact, but not in the case that the command requires
  incomplete: 3, // «Петровой» for Петрова-Водкина; a patronymic alone
  sameStem: 4, // «Петровой» for Петров
  prefix: 5, // «Петру» for Петров
};

/** Whether a single match of this `rank` may start the countdown. */
export function isConfirmedRank(rank) {
  return rank <= MATCH_RANK.otherCase;
}
