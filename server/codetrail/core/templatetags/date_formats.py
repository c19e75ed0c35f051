from django import template

from codetrail.core.date_formats import format_full_date, format_time

register = template.Library()
register.filter(format_full_date, expects_localtime=True)
register.filter(format_time, expects_localtime=True)
