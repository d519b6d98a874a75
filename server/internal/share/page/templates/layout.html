{{define "head" -}}
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow, noarchive">
  <meta name="format-detection" content="telephone=no, date=no">
  {{/* Messaging apps show the title and description as a link preview, so neither holds a member's data. */}}
  <meta name="description" content="A private, read-only link from Terang.">
  <title>{{.}} · Terang</title>
  <link rel="icon" href="/assets/icon.png">
  <style>{{getStylesheet}}</style>
</head>
{{- end}}

{{define "brand" -}}
<span class="brand"><img src="/assets/icon.png" alt="" width="36" height="36">Terang</span>
{{- end}}
