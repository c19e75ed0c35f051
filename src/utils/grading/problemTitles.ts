export function normalizeProblemTitle(title: string): string {
  return title.trim().toLowerCase();
}

export function includesProblem(problems: { title: string }[], title: string): boolean {
  const normalizedTitle = normalizeProblemTitle(title);
  return problems.some((problem) => normalizeProblemTitle(problem.title) === normalizedTitle);
}
