// Node implements these Intl APIs and Hermes does not, so code that calls one
// must fail in Jest too.
delete Intl.DisplayNames;
delete Intl.ListFormat;
delete Intl.Locale;
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Segmenter;
delete Intl.supportedValuesOf;
delete Intl.NumberFormat.prototype.formatToParts;
