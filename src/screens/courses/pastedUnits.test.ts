import { parsePastedUnits } from "./pastedUnits";

function parseTitles(text: string) {
  return parsePastedUnits(text).units.map((unit) => unit.title);
}

test.each([
  ["plain lines", "Printing\nLoops"],
  ["Windows line ends and blank lines", "\ufeffPrinting\r\n\r\n\u00a0Loops \r\n"],
  ["numbers", "1. Printing\n2) Loops"],
  ["numbers without a space", "1.Printing\n(2)Loops"],
  ["numbers without punctuation", "01 Printing\n02 Loops"],
  ["outline numbers", "1.1 Printing\n1.2. Loops"],
  ["labelled numbers", "Unit 1: Printing\nWeek 2 – Loops"],
  ["labelled ranges", "Week 5-6: Printing\nWeeks 7 & 8 – Loops"],
  ["labelled ranges without punctuation", "Week 5-6 Printing\nWeek 7 Loops"],
  ["labelled outline numbers", "Lesson 1.1: Printing\nLesson 1.2. Loops"],
  ["ranges", "5-6. Printing\n7~8주차 Loops"],
  ["Korean numbers", "1강 Printing\n② Loops"],
  ["Word bullets", "\uf0b7\tPrinting\n•\tLoops"],
  ["Markdown", "- [ ] Printing\n## Loops"],
  ["spreadsheet rows with a header", "No.\tTitle\tLink\n1\tPrinting\t\n2\tLoops\t"],
  ["rows with a Korean header", "번호\t단원명\t링크\n1\tPrinting\t\n2\tLoops\t"],
])("%s give the same titles", (_format, text) => {
  expect(parseTitles(text)).toEqual(["Printing", "Loops"]);
});

test.each([
  "2D arrays",
  "3 ways to loop",
  "0-1 knapsack",
  "2-SAT",
  "*args",
  "#include",
  "Number",
  "Unit 1 review",
])("the title %j is unchanged", (title) => {
  expect(parseTitles(`${title}\nLoops`)).toEqual([title, "Loops"]);
});

test("a labelled number without further text is the title", () => {
  expect(parseTitles("Unit 1\nUnit 2")).toEqual(["Unit 1", "Unit 2"]);
});

test.each([
  "Loops https://example.com/a",
  "Loops - https://example.com/a",
  "Loops (https://example.com/a)",
  "[Loops](https://example.com/a)",
  "3\tLoops\thttps://example.com/a",
])("the link in %j becomes the material", (text) => {
  expect(parsePastedUnits(text).units).toEqual([
    { title: "Loops", material_url: "https://example.com/a" },
  ]);
});

test.each([
  ["Enter at least one unit title.", " \n"],
  ["A course can have at most 200 units.", "Loops\n".repeat(201)],
  ["The title on line 3 is longer than 100 characters.", `Loops\n\n${"a".repeat(101)}`],
  ["Line 1 has several columns of text. Copy only the titles and links.", "Loops\tRepeat code"],
  ["Line 2 has a link but no title. Put both on one line.", "Loops\nhttps://example.com/a"],
])("unusable text gives the message %j", (expectedMessage, text) => {
  expect(parsePastedUnits(text).errorMessage).toBe(expectedMessage);
});
