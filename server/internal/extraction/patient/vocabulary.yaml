name_labels: [name, patient, patient name, patient s name, name of patient, full name, client name, member, member name,
  subject, prepared for, report for, participant, examinee, nama, nama pesakit, surname, family name, given name,
  first name, last name, re, dear]
titles: [mr, mrs, ms, mdm, madam, miss, master]
# Words of a name field that are not part of the name, or that reports also use otherwise.
non_name_words: [mr, mrs, ms, mdm, madam, miss, master, dr, bin, binte, binti, sir, doctor, colleague, patient, test,
  sample, report, details, information, age, sex, male, female, dob, nric, the, and]
sex_labels: [sex, gender, jantina]
male_words: [male, males, m, man, men, lelaki]
female_words: [female, females, f, woman, women, perempuan]
male_titles: [mr, master]
female_titles: [mrs, ms, mdm, madam, miss]
fasting_statements: [fasting y, fasting yes, fasting status fasting, fasting status yes, specimen type fasting,
  sample type fasting, specimen fasting, sample fasting]
non_fasting_statements: [fasting n, fasting no, non fasting, not fasting, fasting not, fasting unknown]
# Names that are also words of a report. They are masked only beside another word of the name.
common_words: [low, long, young, white, brown, black, green, gray, grey, small, short, may, will, mark, stone, lung, chin,
  shin, soon, see, so, "no", an, in, "on", to, do, he, go, man, min, pan, than, you, ray, day, head, hand, heart, blood,
  free, well, good, result, results, value, unit, units]
