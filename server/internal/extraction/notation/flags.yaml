# Printed marks and their meaning. Keys of more than one letter are in lower case.
H: high
hh: high
hi: high
high: high
very high: high
critical high: high
borderline high: high
above range: high
above normal: high
above high normal: high
↑: high
↑↑: high
▲: high
⬆: high
L: low
ll: low
lo: low
low: low
very low: low
critical low: low
borderline low: low
below range: low
below normal: low
below low normal: low
↓: low
↓↓: low
▼: low
⬇: low
A: abnormal
abn: abnormal
