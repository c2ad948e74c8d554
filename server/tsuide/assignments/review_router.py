from fastapi import APIRouter

router = APIRouter(tags=["report_review"])
