/** Like `invalidateQueries`, but also repeats a first load that is in flight. */
export async function restartQueries(queryClient, filters) {
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}
