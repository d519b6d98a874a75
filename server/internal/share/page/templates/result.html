{{define "quantity"}}<span class="quantity{{if .IsUnconfirmed}} unconfirmed{{end}}"><b>{{.Value}}</b> {{.Unit}}</span>{{end}}

{{define "short-name"}}{{if .Abbreviation}}<abbr title="{{.Name}}">{{.Abbreviation}}</abbr>{{else}}{{.Name}}{{end}}{{end}}

{{define "value" -}}
<span class="value {{.Flag.Tone}}{{if .IsUnconfirmed}} unconfirmed{{end}}">{{.Value}}
{{- if .Flag.Label}}&nbsp;<b role="img" aria-label="{{.Flag.Label}}">{{.Flag.Symbol}}</b>{{end}}</span>
{{- end}}

{{define "flag"}}{{if .Label}}<span class="badge {{.Tone}}">{{.Label}}</span>{{end}}{{end}}

{{define "provenance" -}}
{{if .IsUnconfirmed}} <span class="tag">Unconfirmed</span>{{end}}{{with .EditLabel}} <span class="tag info">{{.}}</span>{{end}}
{{- end}}

{{define "general-range" -}}
{{if .IsGeneralRange}}<span class="asterisk" role="img" aria-label="(Terang’s general range)">*</span>{{end}}
{{- end}}

{{define "source" -}}
<a href="#{{.Anchor}}">{{.Date}}</a>{{if .PageURL}} · <a href="{{.PageURL}}">page&nbsp;{{.PageNumber}}</a>{{end}}
{{- end}}

{{define "legend"}}
<dl class="legend caption">
  <div><dt><span class="badge warning">H · L · !</span></dt><dd>High, low or otherwise flagged. Grey where that is not usually a concern.</dd></div>
  {{if .HasCritical}}<div><dt><span class="badge danger">HH · LL</span></dt><dd>Beyond a published critical limit. The lab’s own limit may differ.</dd></div>{{end}}
  {{if .HasGeneralRange}}<div><dt>Range<span class="asterisk">*</span></dt><dd>Terang’s general range for adults, used because we found none on the report.</dd></div>{{end}}
  {{if .HasUnconfirmed}}<div><dt><span class="tag">Unconfirmed</span></dt><dd>May have been misread. The sender has not checked it against the original.</dd></div>{{end}}
  {{if .HasEdit}}<div><dt><span class="tag info">Edited</span> <span class="tag info">Added</span></dt><dd>Changed or typed in by the sender.</dd></div>{{end}}
</dl>
{{end}}
